import { type Address, addressInput, type AddressInput } from '@food-delivery/contract';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { FormFooter } from '../../../forms/form-footer';
import { FormTextField } from '../../../forms/form-text-field';
import { useLeaveGuard } from '../../../forms/use-leave-guard';
import { useRecordForm } from '../../../forms/use-record-form';
import { LoadingScreen } from '../../../shell/loading-screen';
import { pickFrom } from '../../../shell/query-view';
import type { ScreenProps } from '../../../shell/routes';
import { toastError } from '../../../shell/toast-error';
import { useGoBack } from '../../../shell/use-go-back';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/columns';
import { confirm } from '../../../ui/confirm';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { FormPinPicker } from '../../common/map/form-pin-picker';
import { chooseAddress, updateAddresses, useAddresses } from './use-addresses';

const BLANK = { line: '', notes: '', lat: undefined, lng: undefined };

/** `12` or `12B` before the first comma. A `5th Avenue`, or a `Barangay 12` further on, is no door. */
const HOUSE_NUMBER = /^[^,]*\d[a-z]?\b/i;

export function AddressEditScreen({ route }: ScreenProps<'AddressEdit'>) {
  const { t } = useTranslation();
  const goBack = useGoBack('Ordering');
  const query = useAddresses();
  const addressId = route.params?.addressId;
  const address = query.data?.find(({ id }) => id === addressId);

  if (!addressId || address) return <AddressForm address={address} isFirst={!query.data?.length} />;
  return (
    <LoadingScreen
      title={t('addresses.editTitle')}
      onBack={goBack}
      query={pickFrom(query, () => address)}
    />
  );
}

function AddressForm({ address, isFirst }: { address: Address | undefined; isFirst: boolean }) {
  const { t } = useTranslation();
  const goBack = useGoBack('Ordering');
  const form = useRecordForm(addressInput, {
    stored: address,
    blank: { ...BLANK, label: isFirst ? t('addresses.defaultLabel') : '' },
    create: (body, idempotencyKey) => api.createAddress({ body, idempotencyKey }),
    update: (addressId, body) => api.updateAddress({ params: { addressId }, body }),
  });
  const { control } = form;
  const markSaved = useLeaveGuard(form.isDirty);
  const [wasAsked, setWasAsked] = useState(false);

  /** Many homes have no number, so this asks once and does not insist. */
  function isFindable({ line, notes }: AddressInput) {
    if (wasAsked || notes || line === address?.line || HOUSE_NUMBER.test(line)) return true;
    setWasAsked(true);
    form.setError('notes', { message: t('addresses.doorNeeded') }, { shouldFocus: true });
    return false;
  }

  function leaveWith(saved: Address) {
    if (!address) chooseAddress(saved.id);
    markSaved();
    goBack();
    updateAddresses((all) =>
      all.some(({ id }) => id === saved.id)
        ? all.map((other) => (other.id === saved.id ? saved : other))
        : [saved, ...all],
    );
  }
  const save = form.saveThen(leaveWith, { isReady: isFindable });

  async function remove({ id, label }: Address) {
    const title = t('addresses.deleteTitle', { label });
    if (!(await confirm({ title, confirmLabel: t('common.delete'), isDestructive: true }))) return;
    await api.deleteAddress({ params: { addressId: id } });
    markSaved();
    goBack();
    updateAddresses((all) => all.filter((other) => other.id !== id));
  }

  return (
    <Screen
      width="wide"
      header={
        <Header title={t(address ? 'addresses.editTitle' : 'addresses.newTitle')} onBack={goBack} />
      }
      footer={<FormFooter form={form} label={t('addresses.save')} onPress={save} />}
    >
      <FormProvider {...form}>
        <Columns
          main={<FormPinPicker lineField="line" />}
          side={
            <Stack gap="lg">
              <FormTextField
                control={control}
                name="line"
                label={t('addresses.line')}
                hint={t('addresses.lineHint')}
                autoComplete="street-address"
                multiline
              />
              <FormTextField
                control={control}
                name="notes"
                multiline
                label={t('addresses.notes')}
                hint={t('addresses.notesHint')}
              />
              <FormTextField
                control={control}
                name="label"
                label={t('addresses.label')}
                hint={t('addresses.labelHint')}
              />
              {address && (
                <Button
                  label={t('addresses.delete')}
                  variant="quiet"
                  onPress={() => void remove(address).catch(toastError)}
                />
              )}
            </Stack>
          }
        />
      </FormProvider>
    </Screen>
  );
}
