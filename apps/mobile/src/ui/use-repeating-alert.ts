import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../platform/services.ts';

const ALERT_INTERVAL_MS = 6000;

/** Repeats the alert sound while `subjectId` is defined. Each new `subjectId` plays it at once and is announced. */
export function useRepeatingAlert(subjectId: string | undefined, announcement: string): void {
  const services = useServices();
  useEffect(() => {
    if (subjectId === undefined) return undefined;
    AccessibilityInfo.announceForAccessibility(announcement);
    services.playAlertSound();
    const timer = setInterval(() => services.playAlertSound(), ALERT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, subjectId, announcement]);
}
