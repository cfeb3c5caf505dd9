import {NavigationBar} from './NavigationBar';
import {hasUsableData, QueryView} from './QueryView';
import {Screen} from './Screen';

/** Renders the screen `children(data)`, or until then a titled screen with the state of `query`. */
export function QueryScreen({query, title, subject, skeleton, children}) {
  if (hasUsableData(query)) {
    return children(query.data);
  }
  return (
    <Screen header={<NavigationBar title={title} />}>
      <QueryView query={query} subject={subject} skeleton={skeleton} />
    </Screen>
  );
}
