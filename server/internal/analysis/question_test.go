package analysis_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/volleyball"
)

func filterQuestions(result analysis.Result, kind analysis.QuestionKind) []analysis.Question {
	return slices.DeleteFunc(slices.Clone(result.Questions), func(question analysis.Question) bool { return question.Kind != kind })
}

func TestEveryFlaggedTouchIsAskedAbout(t *testing.T) {
	result := newWholeMatch().interpretMatch()
	flagged := slices.DeleteFunc(listActions(result.Rallies), func(action volleyball.Action) bool { return !action.IsFlagged() })
	require.NotEmpty(t, flagged)
	require.Subset(t, mapEach(result.Questions, func(question analysis.Question) *uuid.UUID { return question.ActionID }),
		mapEach(flagged, func(action volleyball.Action) *uuid.UUID { return &action.ID }))
}

func TestRallyThatEndsWithOurSetAsksForItsEnding(t *testing.T) {
	f := newShortMatch()
	rally, _ := mustFindHomeKill(t, f.interpretMatch().Rallies)
	candidate := &f.Evidence.Rallies[rally.Index]
	candidate.Touches = candidate.Touches[:len(candidate.Touches)-1]

	question := f.interpretMatch().Questions[0]

	require.Equal(t, analysis.QuestionEnding, question.Kind)
	require.Equal(t, rally.ID, *question.RallyID)
}

func TestSetupQuestionsComeFirst(t *testing.T) {
	f := newShortMatch()
	f.Roster, f.Evidence.Court = nil, nil
	questions := f.interpretMatch().Questions
	require.Equal(t, analysis.QuestionHomeEnd, questions[0].Kind)
	require.Equal(t, analysis.QuestionCourt, questions[1].Kind)
}

func TestDoubtfulKillComesBeforeAnEarlierDoubtfulServe(t *testing.T) {
	f := newShortMatch()
	rally, kill := mustFindHomeKill(t, f.interpretMatch().Rallies)
	touches := f.Evidence.Rallies[rally.Index].Touches
	touches[0].Confidence, touches[len(touches)-1].Confidence = 0.1, 0.2
	require.Equal(t, kill.ID, *f.interpretMatch().Questions[0].ActionID)
}

func TestSetWithMissingPointsIsAskedAboutUntilItsScoreIsStated(t *testing.T) {
	f := newWholeMatch()
	f.deleteCandidates(0, 20)
	require.Equal(t, 1, *filterQuestions(f.interpretMatch(), analysis.QuestionSetScore)[0].SetNo)
	require.Empty(t, filterQuestions(f.interpretMatch(newSetScoreCorrection(f.truth.Sets[0])), analysis.QuestionSetScore))
}

func TestFinalScoreLeadsToThePauseThatHoldsAMissedRally(t *testing.T) {
	f := newWholeMatch()
	f.deleteCandidates(12, 13)

	question := filterQuestions(f.interpretMatch(newSetScoreCorrection(f.truth.Sets[0])), analysis.QuestionMissedRally)[0]

	require.Equal(t, correction.Span{StartMs: f.truth.Rallies[11].EndMs, EndMs: f.truth.Rallies[13].StartMs}, question.Span)
}

func TestPauseMarkedAsDowntimeIsNotAskedAboutAgain(t *testing.T) {
	f := newWholeMatch()
	f.deleteCandidates(12, 13)
	pause := filterQuestions(f.interpretMatch(newSetScoreCorrection(f.truth.Sets[0])), analysis.QuestionMissedRally)[0].Span

	questions := f.interpretMatch(correction.Correction{MarkDowntime: &pause}).Questions

	require.NotContains(t, mapEach(questions, func(question analysis.Question) correction.Span { return question.Span }), pause)
}

func TestScorersPointThatTheNextServeContradictsIsAskedAbout(t *testing.T) {
	f := newShortMatch()
	tapped := slices.Clone(f.truth.Rallies)
	tapped[5].Winner = new(tapped[5].Winner.Opponent())
	f.ScoreEvents = tapPoints(tapped)

	questions := filterQuestions(f.interpretMatch(), analysis.QuestionWinner)

	require.Len(t, questions, 1)
	require.Equal(t, tapped[5].StartMs, questions[0].StartMs)
}

func TestClearRallyThatTheScorerSkippedIsAskedAbout(t *testing.T) {
	f := newShortMatch()
	skipped := f.truth.Rallies[5]
	f.ScoreEvents = slices.Delete(tapPoints(f.truth.Rallies), skipped.Index, skipped.Index+1)
	require.Equal(t, skipped.StartMs, filterQuestions(f.interpretMatch(), analysis.QuestionRally)[0].StartMs)
}
