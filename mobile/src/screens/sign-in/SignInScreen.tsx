import { useState, type ReactElement } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  return sent ? (
    <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <EmailStep
      email={email}
      onSent={(to) => setStep({ email: to, sent: true })}
    />
  );
}
