import { phone } from '../phone';

export function defineTask(name: string, task: (body: unknown) => Promise<void>) {
  phone.tasks.set(name, task);
}
