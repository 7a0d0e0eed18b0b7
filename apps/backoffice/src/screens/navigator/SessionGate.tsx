import { useEffect, type ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { useSession } from '../../hooks/useContexts';
import { SignInScreen } from '../frame/SignInScreen';
import { WorkspaceScreen } from '../frame/WorkspaceScreen';

/** A link that ends in `#token=…` signs in, and leaves the token out of the address and history. */
export function SessionGate(): ReactNode {
  const { isSignedIn, signIn } = useSession();
  const { pathname, search, hash } = useLocation();
  const navigate = useNavigate();
  const linkedToken = new URLSearchParams(hash.slice(1)).get('token');

  useEffect(() => {
    if (!linkedToken) return;
    signIn(linkedToken);
    void navigate({ pathname, search }, { replace: true });
  }, [linkedToken, pathname, search, signIn, navigate]);

  if (linkedToken) return null;
  return isSignedIn ? <WorkspaceScreen /> : <SignInScreen />;
}
