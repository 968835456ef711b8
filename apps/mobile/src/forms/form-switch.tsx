import { useController } from 'react-hook-form';
import { SwitchRow } from '../ui/switch';

/** A yes-or-no field of the surrounding form. */
export function FormSwitch({ name, ...row }: { name: string; label: string; hint?: string }) {
  const {
    field: { value, onChange },
  } = useController<Record<string, boolean>>({ name });
  return <SwitchRow {...row} isChecked={value} onChange={onChange} />;
}
