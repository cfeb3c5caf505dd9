// Finds controls by role and name. A string name must match exactly.
export const getButton = (scope, name) => scope.getByRole('button', {name, exact: true});
export const getField = (scope, name) => scope.getByRole('textbox', {name, exact: true});
export const getHeading = (scope, name) => scope.getByRole('heading', {name, exact: true});
export const getOption = (scope, name) => scope.getByRole('radio', {name, exact: true});
export const getSheet = (scope, name) => scope.getByRole('dialog', {name, exact: true});

/** Inactive tabs and covered screens stay in the document, so text alone would match them too. */
export const getShownText = (page, text) =>
  page.getByText(text).and(page.locator(':not([aria-hidden=true] *)'));

export const openTab = (page, name) => page.getByRole('tab', {name, exact: true}).click();

export async function submitSignIn(page, {email, password}) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}
