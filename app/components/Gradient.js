import { LinearGradient } from 'expo-linear-gradient';
import { GRADIENTS } from '../constants/colors';

const START = { x: 0.2, y: 0 };
const END = { x: 0.8, y: 1 };
const IDENTITY_GRADIENTS = ['violet', 'cyan', 'amber', 'emerald', 'indigo', 'rose'];

/** Derives a gradient name from `id`, so that a record has the same colour everywhere. */
export function getGradientName(id) {
  const hash = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  return IDENTITY_GRADIENTS[hash % IDENTITY_GRADIENTS.length];
}

export function Gradient({ name, ...props }) {
  return <LinearGradient colors={GRADIENTS[name]} start={START} end={END} {...props} />;
}
