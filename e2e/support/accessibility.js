import { AxeBuilder } from '@axe-core/playwright';

const MIN_TOUCH_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-input-field-name',
  'label',
];

async function findSmallControls(page) {
  const controlsByRole = await Promise.all(
    CONTROL_ROLES.map((role) =>
      page.getByRole(role).evaluateAll((elements) =>
        elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
          label: ariaLabel,
          size: Math.min(offsetWidth, offsetHeight),
        })),
      ),
    ),
  );
  return controlsByRole
    .flat()
    .filter(({ size }) => size > 0 && size < MIN_TOUCH_TARGET_SIZE)
    .map(({ label, size }) => `touch target of ${size} pt: ${label}`);
}

/** Returns a line for each unlabelled control, contrast under 4.5:1 and target under 44 pt. */
export async function findAccessibilityProblems(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    .withRules(AXE_RULES)
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ...(await findSmallControls(page)),
  ];
}
