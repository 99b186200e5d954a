export { LiveMatchScreen as default } from '../../../../features/live/LiveMatchScreen';
