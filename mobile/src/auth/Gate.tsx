import type { ReactElement } from 'react';
import { signOut, useMe } from '../api/account';
import { Button } from '../components/Button';
import { deferred } from '../components/deferred';
import { Loading } from '../components/Loading';
import { QueryStatus } from '../components/QueryView';
import { loadSharedCode } from '../device/page';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { WelcomeFrame } from '../screens/sign-in/WelcomeFrame';
import { useSession } from './session';
import { useSignInLink } from './sign-in-link';

const Workspace = deferred(async () => {
  await loadSharedCode();
  // Home is under every screen, so it is fetched alongside.
  const [workspace] = await Promise.all([
    import('../navigation/Workspace'),
    import('../screens/home/HomeScreen'),
  ]);
  await workspace.preloadHome();
  return workspace;
});
const CreateBusinessScreen = deferred(async () => {
  await loadSharedCode();
  return import('../screens/sign-in/CreateBusinessScreen');
});

function SignedIn({ token }: { token: string }): ReactElement {
  const query = useMe(token);
  const me = useSession((session) => session.me);
  if (me?.member && me.business) {
    return (
      <Workspace
        key={`${me.member.id} ${me.member.role}`}
        member={me.member}
        business={me.business}
      />
    );
  }
  if (me) return <CreateBusinessScreen />;
  if (!query.error) return <Loading />;
  return (
    <WelcomeFrame
      title="Almost there"
      message="Your account could not be loaded."
    >
      <QueryStatus query={query} />
      <Button label="Sign out" variant="text" onPress={signOut} />
    </WelcomeFrame>
  );
}

/** Chooses between signing in, creating the business and the app itself. */
export function Gate(): ReactElement {
  const token = useSession((session) => session.token);
  if (useSignInLink()) return <Loading />;
  return token ? <SignedIn key={token} token={token} /> : <SignInScreen />;
}
