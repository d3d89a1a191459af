import { createFake } from "./createFake";

interface TaskBody {
  data: unknown;
  error: { code: number; message: string } | null;
}

export const fakeTasks = createFake(
  () => ({
    executors: new Map<string, (body: TaskBody) => Promise<unknown>>(),
    /** Registrations outlive the process; definitions do not. */
    registeredNames: new Set<string>(),
    isCallbackPending: false,
  }),
  {
    async runTask(name: string, body: TaskBody) {
      if (!this.registeredNames.has(name)) return;
      const executor = this.executors.get(name);
      if (!executor) {
        this.registeredNames.delete(name);
        return;
      }
      this.isCallbackPending = true;
      void executor(body).then(() => (this.isCallbackPending = false));
    },
  },
);

export const expoTaskManager = {
  defineTask(name: string, executor: (body: TaskBody) => Promise<unknown>) {
    fakeTasks.executors.set(name, executor);
  },
};
