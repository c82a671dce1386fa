import { SignInScreen } from '../src/features/auth/SignInScreen.js';
import { OnboardingScreen } from '../src/features/onboarding/OnboardingScreen.js';
import { useOpenAccount } from '../src/hooks/useOpenAccount.js';
import { useSession } from '../src/lib/session.js';
import { PlayerStack } from './PlayerStack.js';

export function Entrance() {
  const { authId, playerId } = useSession();
  if (authId === undefined) return null;
  if (!authId) return <SignInScreen />;
  if (!playerId) return <OnboardingScreen key={authId} />;
  return <Account key={playerId} playerId={playerId} />;
}

const Account = ({ playerId }) => useOpenAccount(playerId) && <PlayerStack />;
