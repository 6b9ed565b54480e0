/** A PushGateway that records its calls in memory. */
export function createLocalPushGateway() {
  return {
    localRegistrationCount: 0,
    localDeliveries: [],
    async register() {
      this.localRegistrationCount += 1;
    },
    async send(announcement) {
      this.localDeliveries.push(announcement);
    },
  };
}
