import '@/shared/i18n/plural-rules';
import './global.css';
import { registerRootComponent } from 'expo';
import { loadFirstSight } from '@/app/first-sight';
import { Root } from '@/app/root';

// Begun before React starts, so that the files arrive while it does.
void loadFirstSight();
registerRootComponent(Root);
