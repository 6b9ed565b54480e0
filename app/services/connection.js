import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { useConnectionStore } from '../stores/connectionStore';
import { ConnectionError } from './errors';
import { callFunction } from './firebase/callables';
import { reconnectFirestore } from './firebase/reconnectFirestore';

const PING_TIMEOUT_MS = 10000;
const RETRY_INTERVAL_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 45000;
// After this many failures in a row, retries slow down to save battery.
const FAST_RETRY_COUNT = 120;
const SLOW_RETRY_INTERVAL_MS = 10000;
// Doubles with each attempt, so that a slow link gets the time that it needs.
const FIRST_RECONNECT_DELAY_MS = 8000;
const MAX_RECONNECT_DELAY_MS = 64000;

let handleReachable = null;
let pingTimer = null;
let latestPingId = 0;
let failureCount = 0;
let reconnectTimer = null;

function schedulePing(delayMs) {
  clearTimeout(pingTimer);
  pingTimer = setTimeout(pingServer, delayMs);
}

/** Firestore's stream can drop or stall while pings succeed, and the SDK then waits up to a minute. */
function scheduleReconnect(delayMs) {
  clearTimeout(reconnectTimer);
  reconnectTimer = setTimeout(() => {
    const { areFunctionsReachable, isFirestoreReachable } = useConnectionStore.getState();
    if (isFirestoreReachable || !areFunctionsReachable) return;
    reconnectFirestore();
    scheduleReconnect(Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS));
  }, delayMs);
}

function recordFailure() {
  failureCount += 1;
  useConnectionStore.setState({ areFunctionsReachable: false });
  schedulePing(failureCount > FAST_RETRY_COUNT ? SLOW_RETRY_INTERVAL_MS : RETRY_INTERVAL_MS);
}

function recordSuccess() {
  if (failureCount > 0) {
    reconnectFirestore();
    scheduleReconnect(FIRST_RECONNECT_DELAY_MS);
  }
  failureCount = 0;
  useConnectionStore.setState({ areFunctionsReachable: true });
  schedulePing(HEARTBEAT_INTERVAL_MS);
  handleReachable();
}

/** A ping also keeps the command function warm while the app is in the foreground. */
async function pingServer() {
  if (!handleReachable || AppState.currentState === 'background') return;
  const pingId = ++latestPingId;
  const isReachable = await callFunction('runCommand', { name: 'ping' }, PING_TIMEOUT_MS).then(
    () => true,
    (error) => !(error instanceof ConnectionError),
  );
  if (pingId !== latestPingId) return;
  if (isReachable) recordSuccess();
  else recordFailure();
}

/** Call after a request got no answer. */
export function scheduleConnectionCheck() {
  schedulePing(RETRY_INTERVAL_MS);
}

export function reportFirestoreConnection(isConnected) {
  useConnectionStore.setState({ isFirestoreReachable: isConnected });
  if (!isConnected) scheduleReconnect(FIRST_RECONNECT_DELAY_MS);
}

function handleNetworkChange({ isConnected }) {
  // Null means unknown, not offline.
  if (isConnected !== false) return pingServer();
  latestPingId += 1;
  recordFailure();
}

/** Calls `onReachable` each time that the server answers a ping. Returns a function that stops. */
export function startConnectionMonitor(onReachable) {
  handleReachable = onReachable;
  // Reachability is our own server's answer, not that of NetInfo's third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(handleNetworkChange);
  const appStateSubscription = AppState.addEventListener('change', pingServer);
  return () => {
    handleReachable = null;
    latestPingId += 1;
    clearTimeout(pingTimer);
    clearTimeout(reconnectTimer);
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
