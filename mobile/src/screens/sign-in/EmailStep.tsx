import { normalizeEmail } from '@coffee-cart/core/text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { requestSignIn } from '../../api/account';
import { serverUrl } from '../../api/server-url';
import { setServerUrl, useSession } from '../../auth/session';
import { rememberDestination } from '../../auth/sign-in-link';
import { Disclosure } from '../../components/Disclosure';
import { SaveButton } from '../../components/form/SaveButton';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { Notice } from '../../components/Notice';
import { pageOrigin } from '../../device/page';
import { WelcomeFrame } from './WelcomeFrame';

interface Props {
  email: string;
  onSent: (email: string) => void;
}

/** Takes a bare host, or any link copied from the web app. */
function toServerUrl(typed: string): string {
  const address = typed.trim().replace(/\/app(\/.*)?$|\/+$/, '');
  return /^https?:\/\//i.test(address) ? address : `https://${address}`;
}

export function EmailStep({ email, onSent }: Props): ReactElement {
  const notice = useSession((session) => session.notice);
  const form = useSaveForm({
    defaultValues: { email, server: serverUrl() },
    save: async (values) => {
      useSession.setState({ notice: null });
      const server = toServerUrl(values.server);
      if (server !== serverUrl()) await setServerUrl(server);
      await requestSignIn(normalizeEmail(values.email));
      rememberDestination();
    },
    onSaved: (_result, values) => onSent(normalizeEmail(values.email)),
  });
  return (
    <WelcomeFrame title="Welcome" message="Sign in to run your day.">
      {notice && <Notice tone="danger" message={notice} />}
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        required="Enter your e-mail address"
        validate={(typed) =>
          /^\S+@\S+\.\S+$/.test(typed.trim())
            ? undefined
            : 'Enter an address like name@example.com'
        }
      />
      {pageOrigin === null && (
        <Disclosure title="Server" initiallyOpen={serverUrl() === ''}>
          <TextField
            control={form.control}
            name="server"
            label="Server address"
            kind="url"
            placeholder="https://cart.example.com"
            required="Ask your owner for the server's address"
          />
        </Disclosure>
      )}
      <SaveButton form={form} label="Send code" />
      <Notice
        icon={ShieldCheck}
        title="No password needed"
        message="You get a six-digit code and a link. Staff use the address that their owner invited."
      />
    </WelcomeFrame>
  );
}
