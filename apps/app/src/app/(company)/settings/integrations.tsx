export { IntegrationsScreen as default } from '#screens/integrations/IntegrationsScreen';
