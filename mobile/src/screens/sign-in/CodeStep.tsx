import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactElement } from 'react';
import { requestSignIn, signIn, useSignInOptions } from '../../api/account';
import { useWrite } from '../../api/use-write';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { SaveButton } from '../../components/form/SaveButton';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { Notice } from '../../components/Notice';
import { toast } from '../../components/overlays/toast';
import { useBackButton } from '../../device/back-button';
import { WelcomeFrame } from './WelcomeFrame';

interface Props {
  email: string;
  onBack: () => void;
}

const digitsOf = (typed: string | null): string =>
  typed?.replace(/\D/g, '') ?? '';
const isComplete = (typed: string | null): boolean =>
  digitsOf(typed).length === 6;

export function CodeStep({ email, onBack }: Props): ReactElement {
  const delivery = useSignInOptions().data?.delivery;
  const form = useSaveForm({
    defaultValues: { code: '' },
    save: ({ code }) => signIn({ email, code: digitsOf(code) }),
  });
  useBackButton(onBack);
  const resend = useWrite(() => requestSignIn(email), {
    onSuccess: () => toast('A new code is on its way'),
  });
  return (
    <WelcomeFrame title="Enter your code" message={email}>
      {delivery === 'terminal' && (
        <Notice
          icon={Terminal}
          title="Look in the server’s terminal"
          message="This server has no mail set up, so it prints the code there and saves it in its outbox folder."
        />
      )}
      {delivery === 'email' && (
        <Notice
          title="Check your e-mail"
          message="If this address may sign in, a code and a link are on their way. They work for ten minutes."
        />
      )}
      <TextField
        control={form.control}
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        required="Enter the code"
        validate={(code) =>
          isComplete(code) ? undefined : 'The code has six digits'
        }
        onChanged={(code) => isComplete(code) && form.submit()}
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label="Sign in" />
      <Columns>
        <Button label="Change e-mail" variant="text" compact onPress={onBack} />
        <Button
          label="Send a new code"
          variant="text"
          compact
          busy={resend.isPending}
          onPress={resend.mutate}
        />
      </Columns>
    </WelcomeFrame>
  );
}
