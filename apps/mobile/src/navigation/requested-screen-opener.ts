import { useLinkTo } from '@react-navigation/native';
import { useAtom, useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { useServices } from '../platform/services.ts';
import { requestedScreenAtom } from '../state/requested-screen.ts';
import { sessionAtom } from '../state/session.ts';

/** Mounted inside a ready navigator. A request for the other mode is left to the navigator that replaces this one. */
export function RequestedScreenOpener(): null {
  const { basePath } = useServices();
  const linkTo = useLinkTo();
  const store = useStore();
  const [isCustomerMode] = useState(() => store.get(sessionAtom)?.isCustomerMode);
  const [request, setRequest] = useAtom(requestedScreenAtom);
  useEffect(() => {
    if (!request || request.isCustomerMode !== isCustomerMode) return;
    setRequest(null);
    linkTo(basePath + request.path);
  }, [basePath, isCustomerMode, linkTo, request, setRequest]);
  return null;
}
