import { Banner } from '../ui/banner';

/** A failed save that no one field caused. It goes just above the form's button. */
export function FormError({ message }: { message: string | undefined }) {
  return message ? <Banner tone="danger" message={message} /> : null;
}
