import {DiscardGuard} from '../Common/DiscardGuard';
import {ScrollContent} from '../Common/ScrollContent';
import {MatchFields} from '../Library/MatchFields';
import {toMatchBody, useMatchForm} from '../Library/matchForm';
import {VideoSources} from './VideoSources';

export function NewMatchForm({team}) {
  const form = useMatchForm(team);
  const withMatch = action => form.handleSubmit(values => action(toMatchBody(values)));
  return (
    <ScrollContent>
      <MatchFields form={form} />
      <VideoSources teamName={team.name} withMatch={withMatch} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </ScrollContent>
  );
}
