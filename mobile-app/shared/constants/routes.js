// Where each screen sits, so that a feature can open any of them by name alone.

const TABS = ['Home', 'Refunds', 'Benefits', 'Providers', 'Profile'];
const BENEFITS_DRAWER = ['BenefitsHub', 'Limits', 'GlobalPosition', 'Faq', 'Contacts', 'News'];

/** The root stack's route that leads to a screen. */
export function rootRouteTo(name, params) {
  if (TABS.includes(name)) return { name: 'Tabs', params: { screen: name, params } };
  if (BENEFITS_DRAWER.includes(name))
    return rootRouteTo('Benefits', { screen: name, params, initial: false });
  return { name, params };
}
