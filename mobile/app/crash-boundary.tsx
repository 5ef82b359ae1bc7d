import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Blank } from '@/components/molecules/blank';

/** Catches a screen that fails to draw. Nothing is reported: an error could hold someone's words. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const action = { label: t('common.retry'), onPress: () => this.setState({ crashed: false }) };
    return <Blank title={t('crash.title')} body={t('crash.body')} action={action} />;
  }
}
