import { ToastHost } from './platform/toast';

export function App() {
  return <ToastHost />;
}
