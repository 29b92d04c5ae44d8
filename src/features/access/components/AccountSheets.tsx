import { useState, type ReactElement } from 'react';
import { AppText, Banner, Button, FormPassword, FormSheet } from '../../../components';
import { useAddressForm, usePasswordForm } from '../hooks/useAccountForms';
import { NewPasswordField, ServerField } from './EntryFields';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [changed, setChanged] = useState(false);
  const form = usePasswordForm(() => setChanged(true));
  const outcome = changed && (
    <>
      <Banner
        tone="success"
        title="Password changed"
        message="Your other devices are signed out until you use the new one there."
      />
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <FormSheet title="Change password" form={form} label="Save" outcome={outcome} onClose={onClose}>
      <FormPassword
        form={form}
        name="current_password"
        label="Current password"
        autoComplete="current-password"
        autoFocus
      />
      <NewPasswordField form={form} />
    </FormSheet>
  );
}

export function AddressSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useAddressForm(onClose);
  return (
    <FormSheet title="Server address" form={form} label="Save" onClose={onClose}>
      <AppText>Change this only if your office has moved the server. Your logs stay on this device.</AppText>
      <ServerField form={form} />
    </FormSheet>
  );
}
