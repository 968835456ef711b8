import { phone } from '../phone';

export function toast({ title, preset }: { title: string; preset: string }) {
  phone.toasts.push({ title, kind: preset === 'none' ? 'info' : preset });
}
