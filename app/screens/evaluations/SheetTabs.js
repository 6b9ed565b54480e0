import { SegmentedControl } from '../../components/SegmentedControl';

const VIEW_LABELS = { scores: 'Scores', results: 'Results' };

export function SheetTabs({ value, onChange }) {
  return <SegmentedControl label="Sheet views" labels={VIEW_LABELS} value={value} onChange={onChange} />;
}
