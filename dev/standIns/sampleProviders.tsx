import { useEffect, useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import type { SignInButtonProps, SignInProvider } from '../../src/services/signIn/types';
import { createSampleCredential } from './sampleCredential';

const SAMPLE_PARENTS = ['alex', 'sam'];

interface PickerRequest {
  resolve(email: string | null): void;
}

/** `?parent=NAME` offers that parent instead, which gives a browser test an account of its own. */
function listSampleEmails(): string[] {
  const parent = new URL(window.location.href).searchParams.get('parent');
  return (parent ? [parent] : SAMPLE_PARENTS).map((name) => `${name}@example.com`);
}

/** Shows a picker of sample parents in place of the provider's sheet. */
function createSampleProvider(
  id: SignInProvider['id'],
  appearance: Pick<ButtonProps, 'label' | 'icon'>,
): SignInProvider {
  const mountedPickers = new Set<(request: PickerRequest) => void>();

  function SampleButton(props: SignInButtonProps): ReactNode {
    const [request, setRequest] = useState<PickerRequest | null>(null);
    useEffect(() => {
      mountedPickers.add(setRequest);
      return () => void mountedPickers.delete(setRequest);
    }, []);
    const closePicker = (email: string | null): void => {
      setRequest(null);
      request?.resolve(email);
    };
    return (
      <>
        <Button variant="neutral" isCompact {...appearance} {...props} />
        {request && (
          <Dialog
            title="Pick a sample parent"
            message="These accounts exist only in the local emulator."
            actions={[
              ...listSampleEmails().map((email) => ({ label: email, onPress: () => closePicker(email) })),
              { label: 'Cancel', variant: 'neutral', onPress: () => closePicker(null) },
            ]}
            onDismiss={() => closePicker(null)}
          />
        )}
      </>
    );
  }

  return {
    id,
    Button: SampleButton,
    requestCredential: async () => {
      const [openPicker] = mountedPickers;
      if (!openPicker) throw new Error(`The sample picker for ${id} requires its button to be mounted`);
      const email = await new Promise<string | null>((resolve) => openPicker({ resolve }));
      return email === null ? null : createSampleCredential(id, email);
    },
  };
}

export const SAMPLE_PROVIDERS = [
  createSampleProvider('apple.com', { label: 'Sign in with Apple', icon: 'logo-apple' }),
  createSampleProvider('google.com', { label: 'Sign in with Google', icon: 'logo-google' }),
];
