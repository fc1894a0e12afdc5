import './app/polyfills';
import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { createNativeAdapters } from '@/app/createNativeAdapters';

registerRootComponent(createApp(createNativeAdapters()));
