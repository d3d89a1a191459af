/** Combines a fake's state and test controls. `resetState` restores the initial state. */
export function createFake<State extends object, Controls extends object>(
  createState: () => State,
  controls: Controls & ThisType<State & Controls>,
) {
  const fake = {
    ...createState(),
    ...controls,
    resetState() {
      Object.assign(fake, createState());
    },
  };
  return fake;
}
