export { RecipientsScreen as default } from '#screens/compensation/amounts/RecipientsScreen';
