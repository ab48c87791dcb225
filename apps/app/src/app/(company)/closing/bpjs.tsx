export { ContributionsScreen as default } from '#screens/closing/bpjs/ContributionsScreen';
