import {AccountScreen} from '../components/Account/AccountScreen';
import {ClubInvitationScreen} from '../components/Club/ClubInvitationScreen';
import {ClubScreen} from '../components/Club/ClubScreen';
import {ClubSettingsScreen} from '../components/Club/ClubSettingsScreen';
import {CommentScreen} from '../components/Comment/CommentScreen';
import {CommentsScreen} from '../components/Comment/CommentsScreen';
import {HighlightsScreen} from '../components/Highlights/HighlightsScreen';
import {AddGameScreen} from '../components/Library/AddGameScreen';
import {EditMatchScreen} from '../components/Library/EditMatchScreen';
import {MatchScreen} from '../components/Match/MatchScreen';
import {PlayerScreen} from '../components/Player/PlayerScreen';
import {PlaylistEditorScreen} from '../components/Playlist/PlaylistEditorScreen';
import {PlaylistScreen} from '../components/Playlist/PlaylistScreen';
import {ReelBuilderScreen} from '../components/Reel/ReelBuilderScreen';
import {ReelScreen} from '../components/Reel/ReelScreen';
import {NewRallyScreen} from '../components/Review/Editor/NewRallyScreen';
import {RallyEditorScreen} from '../components/Review/Editor/RallyEditorScreen';
import {CourtEditorScreen} from '../components/Review/Setup/CourtEditorScreen';
import {SharedLinksScreen} from '../components/Share/SharedLinksScreen';
import {AthleteLinksScreen} from '../components/Team/Members/AthleteLinksScreen';
import {InviteScreen} from '../components/Team/Members/InviteScreen';
import {MemberScreen} from '../components/Team/Members/MemberScreen';
import {MembersScreen} from '../components/Team/Members/MembersScreen';
import {PasteRosterScreen} from '../components/Team/Roster/PasteRosterScreen';
import {EditTeamScreen} from '../components/Team/Settings/EditTeamScreen';
import {NewSeasonScreen} from '../components/Team/Settings/NewSeasonScreen';
import {TeamSettingsScreen} from '../components/Team/Settings/TeamSettingsScreen';
import {TeamSetupScreen} from '../components/Team/Setup/TeamSetupScreen';
import {ClipsScreen} from '../components/Video/ClipsScreen';
import {matchDayScreens} from './matchDayScreens';

/** The screens that a signed-in user can open above the tabs: `{name, component, options?}`. */
export const stackScreens = [
  {name: 'TeamSetup', component: TeamSetupScreen},
  {name: 'TeamSettings', component: TeamSettingsScreen},
  {name: 'EditTeam', component: EditTeamScreen},
  {name: 'NewSeason', component: NewSeasonScreen},
  {name: 'PasteRoster', component: PasteRosterScreen},
  {name: 'Invite', component: InviteScreen},
  {name: 'Members', component: MembersScreen},
  {name: 'Member', component: MemberScreen},
  {name: 'SharedLinks', component: SharedLinksScreen},
  {name: 'AthleteLinks', component: AthleteLinksScreen},
  {name: 'Match', component: MatchScreen},
  {name: 'RallyEditor', component: RallyEditorScreen},
  {name: 'NewRally', component: NewRallyScreen},
  // The swipe back would take over a drag of the court's left corners.
  {name: 'CourtEditor', component: CourtEditorScreen, options: {gestureEnabled: false}},
  {name: 'Clips', component: ClipsScreen},
  {name: 'Player', component: PlayerScreen},
  {name: 'Comments', component: CommentsScreen},
  {name: 'Comment', component: CommentScreen},
  {name: 'Highlights', component: HighlightsScreen},
  {name: 'Playlist', component: PlaylistScreen},
  {name: 'PlaylistEditor', component: PlaylistEditorScreen},
  // On iOS, the fullscreen player can take only the orientations of the screen under it.
  {name: 'Reel', component: ReelScreen, options: {orientation: 'all'}},
  {name: 'ReelBuilder', component: ReelBuilderScreen},
  {name: 'AddGame', component: AddGameScreen},
  {name: 'EditMatch', component: EditMatchScreen},
  {name: 'Club', component: ClubScreen},
  {name: 'ClubSettings', component: ClubSettingsScreen},
  {name: 'ClubInvitation', component: ClubInvitationScreen},
  {name: 'Account', component: AccountScreen},
  ...matchDayScreens,
];
