export function createFakeBilling({isPro = false} = {}) {
  return {entitlement: async () => ({pro: isPro})};
}
