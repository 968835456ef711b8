import { inviteInput, type InviteInput, isProblem } from '@food-delivery/contract';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { useServerInfo } from '../../../data/server-info';
import { useWorkplace } from '../../../data/workplace';
import { FormSwitch } from '../../../forms/form-switch';
import { FormTextField } from '../../../forms/form-text-field';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { useCreateOnce } from '../../../forms/use-create-once';
import { randomId } from '../../../platform/random-id';
import { shareLink } from '../../../platform/share';
import { showToast } from '../../../platform/toast';
import { toastError } from '../../../shell/toast-error';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';

export interface Invitation {
  email: string;
  isKitchen: boolean;
  isRider: boolean;
}

export function InviteSheet({ defaults, onClose }: { defaults: Invitation; onClose: () => void }) {
  const { t } = useTranslation();
  const { restaurantId, restaurantName } = useWorkplace();
  const canSendMail = useServerInfo()?.canSendMail;
  const [invite, setInvite] = useState<{ invitedEmail: string; inviteUrl: string }>();
  const form = useContractForm(inviteInput, defaults);
  const createOnce = useCreateOnce<InviteInput>();
  const create = (body: InviteInput, idempotencyKey: string) =>
    api.inviteStaff({ params: { restaurantId }, body, idempotencyKey });

  /** A second invite replaces one to the same address. One to a mistyped address is withdrawn. */
  async function correct(staffId: string, body: InviteInput) {
    const corrected = await create(body, randomId());
    if (corrected.id !== staffId) {
      await api.removeStaff({ params: { restaurantId, staffId } }).catch((error: unknown) => {
        if (!isProblem(error, 'not-found')) throw error;
      });
    }
    return corrected;
  }

  const send = form.submitWith(async (body) => {
    setInvite(await createOnce(body, { create, correct }));
  });

  // A rider starts without the kitchen, unless the owner has set that switch themselves.
  function followRider(isRider: boolean) {
    if (!form.getFieldState('isKitchen').isTouched) form.setValue('isKitchen', !isRider);
    if (form.formState.isSubmitted) void form.trigger('isKitchen');
  }

  async function share(url: string) {
    const outcome = await shareLink({
      message: t('staff.shareMessage', { name: restaurantName }),
      url,
    });
    if (outcome === 'copied') showToast({ kind: 'done', title: t('staff.copied') });
  }

  return (
    <Sheet title={t(invite ? 'staff.linkTitle' : 'staff.invite')} isOpen onClose={onClose}>
      {invite ? (
        <>
          <Text>{t('staff.linkMessage', { email: invite.invitedEmail })}</Text>
          <TextField
            label={t('staff.link')}
            hint={canSendMail ? t('staff.mailed') : undefined}
            value={invite.inviteUrl}
            readOnly
            selectTextOnFocus
          />
          <Button
            size="large"
            icon={Share}
            label={t('staff.share')}
            onPress={() => void share(invite.inviteUrl).catch(toastError)}
          />
        </>
      ) : (
        <ShortForm form={form} label={t('staff.send')} onSubmit={send}>
          <FormTextField
            name="email"
            label={t('auth.email')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={send}
          />
          <FormSwitch
            name="isKitchen"
            label={t('staff.isKitchen')}
            hint={t('staff.isKitchenHint')}
          />
          <FormSwitch
            name="isRider"
            label={t('staff.isRider')}
            hint={t('staff.isRiderHint')}
            onChange={followRider}
          />
        </ShortForm>
      )}
    </Sheet>
  );
}
