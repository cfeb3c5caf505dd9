package analysis

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

// QuestionKind says what a question asks, and so which correction answers it.
type QuestionKind string

// The kinds of question.
const (
	// QuestionHomeEnd asks which team in the rally is ours. A correction.HomeEnd answers it.
	QuestionHomeEnd QuestionKind = "home_end"
	// QuestionCourt asks for the court's corners and net. A Correction.Court answers it.
	QuestionCourt QuestionKind = "court"
	// QuestionSetScore asks for the final score of SetNo, whose last rally it shows. A correction.SetScore answers it.
	QuestionSetScore QuestionKind = "set_score"
	// QuestionRally asks whether the span is a rally. NewRallyAddition or Correction.MarkDowntime answers it.
	QuestionRally QuestionKind = "rally"
	// QuestionMissedRally asks whether the span, a pause, holds a rally. NewRallyAddition or Correction.MarkDowntime answers it.
	QuestionMissedRally QuestionKind = "missed_rally"
	// QuestionWinner asks who won the rally. NewRallyEdit answers it.
	QuestionWinner QuestionKind = "winner"
	// QuestionEnding asks whether the action is the touch that decided the rally; ActionID is nil for a rally with no touch.
	// NewTouchAddition with an outcome supplies a missing last touch, and the answers to QuestionTouch also apply.
	QuestionEnding QuestionKind = "ending"
	// QuestionTouch asks whether the action is right. NewTouchConfirmation, NewTouchEdit or NewTouchRemoval answers it.
	QuestionTouch QuestionKind = "touch"
)

// Question is one entry of the review queue. Its span is the clip that lets a coach answer it.
type Question struct {
	Kind QuestionKind `json:"kind"`
	correction.Span
	SetNo    *int       `json:"setNo"`
	RallyID  *uuid.UUID `json:"rallyId"`
	ActionID *uuid.UUID `json:"actionId"`
	// Impact is the expected number of points in the box score that the answer puts right.
	Impact float64 `json:"impact"`
}

// Each weight is the number of points in the box score that are wrong when the analysis is wrong on the question.
const (
	setupWeight    = 100
	setScoreWeight = 5
	// A wrong winner moves a point between the teams and changes an outcome.
	winnerWeight = 2
	rallyWeight  = 1.5
	// A touch that ends no rally only counts as an attempt, and the opponents' rows matter less to a coach.
	continuingTouchWeight = 0.08
	opponentTouchWeight   = 0.15

	// minDoubt is the probability of an error from which a rally or a set is asked about.
	minDoubt = 0.15
	// conflictDoubt is the probability of an error where the score contradicts clear video.
	conflictDoubt = 0.5
	// minCourtConfidence is the confidence under which the court is asked for.
	minCourtConfidence = 0.5
)

func (i *interpretation) listQuestions(result Result) []Question {
	questions := slices.Concat(i.listSetupQuestions(result), i.listSetQuestions(result.Rallies),
		i.listPauseQuestions(), i.listRallyQuestions(result.Rallies))
	for index := range questions {
		questions[index].Impact = evidence.RoundValue(questions[index].Impact)
	}
	slices.SortStableFunc(questions, func(first, second Question) int { return cmp.Compare(second.Impact, first.Impact) })
	return append([]Question{}, questions...)
}

func newRallyQuestion(kind QuestionKind, rally *volleyball.Rally, impact float64) Question {
	return Question{
		Kind: kind, Span: correction.Span{StartMs: rally.StartMs, EndMs: rally.EndMs}, SetNo: &rally.SetNo, RallyID: &rally.ID, Impact: impact,
	}
}

func (i *interpretation) listSetupQuestions(result Result) []Question {
	if len(result.Rallies) == 0 {
		return nil
	}
	var questions []Question
	if result.IsHomeProvisional {
		questions = append(questions, newRallyQuestion(QuestionHomeEnd, &result.Rallies[0], setupWeight))
	}
	if court := i.Evidence.Court; correction.FindCourt(i.Corrections) == nil && (court == nil || court.Confidence < minCourtConfidence) {
		questions = append(questions, newRallyQuestion(QuestionCourt, &result.Rallies[0], setupWeight))
	}
	return questions
}

func (i *interpretation) listSetQuestions(rallies []volleyball.Rally) []Question {
	var questions []Question
	for _, set := range i.decoded.Sets {
		doubt := 1 - set.Probability
		// The last set of a video counts as played out once a team is within three points of its target.
		isNearlyComplete := max(set.PointsHome, set.PointsAway)+3 >= i.Format.Target(set.SetNo)
		if set.IsInferred || set.Winner == nil {
			doubt = max(doubt, conflictDoubt)
		}
		lastIndex, _ := slices.BinarySearchFunc(rallies, set.SetNo+1, func(rally volleyball.Rally, setNo int) int { return rally.SetNo - setNo })
		if doubt >= minDoubt && lastIndex > 0 && (set.Winner != nil || isNearlyComplete) {
			question := newRallyQuestion(QuestionSetScore, &rallies[lastIndex-1], setScoreWeight*doubt)
			question.SetNo = &set.SetNo
			questions = append(questions, question)
		}
	}
	return questions
}

// listPauseQuestions asks about the pauses that may hold a rally, and about the rejected candidates that may be one.
func (i *interpretation) listPauseQuestions() []Question {
	const clearConfidence, clearTouchCount = 0.95, 4
	var questions []Question
	for index, decoded := range i.decoded.Rallies {
		candidate := &i.corrected.Rallies[index]
		if doubt := min(decoded.MissedPointCount, 1); doubt >= minDoubt && index > 0 && !candidate.Constraint.HasNoMissedRally {
			pause := correction.Span{StartMs: i.corrected.Rallies[index-1].EndMs, EndMs: candidate.StartMs}
			questions = append(questions, Question{Kind: QuestionMissedRally, Span: pause, Impact: rallyWeight * doubt})
		}
		doubt := decoded.RallyProbability
		if candidate.Confidence >= clearConfidence && len(candidate.Touches) >= clearTouchCount {
			doubt = max(doubt, conflictDoubt)
		}
		if !decoded.IsRally && doubt >= minDoubt {
			span := correction.Span{StartMs: candidate.StartMs, EndMs: candidate.EndMs}
			questions = append(questions, Question{Kind: QuestionRally, Span: span, Impact: rallyWeight * doubt})
		}
	}
	return questions
}

func (i *interpretation) listRallyQuestions(rallies []volleyball.Rally) []Question {
	var questions []Question
	for index, candidateIndex := range i.listRallyCandidates() {
		rally, source, decoded := &rallies[index], &i.corrected.Rallies[candidateIndex], i.decoded.Rallies[candidateIndex]
		if doubt := 1 - decoded.RallyProbability; doubt >= minDoubt {
			questions = append(questions, newRallyQuestion(QuestionRally, rally, rallyWeight*doubt))
		}
		doubt := decoded.HomeWinProbability
		if rally.Winner != nil && *rally.Winner == volleyball.Home {
			doubt = 1 - doubt
		}
		if index+1 < len(rallies) && isServedByLoser(rally, &rallies[index+1]) {
			doubt = max(doubt, conflictDoubt)
		}
		if doubt >= minDoubt && source.Constraint.WinnerHalf == camera.UnknownHalf {
			questions = append(questions, newRallyQuestion(QuestionWinner, rally, winnerWeight*doubt))
		}
		questions = append(questions, listTouchQuestions(rally, source)...)
	}
	return questions
}

// isServedByLoser reports whether the video shows the loser of rally serving the very next point.
func isServedByLoser(rally, next *volleyball.Rally) bool {
	isNextPoint := next.SetNo == rally.SetNo && next.PointsHome+next.PointsAway == rally.PointsHome+rally.PointsAway+1
	return isNextPoint && rally.Winner != nil && slices.ContainsFunc(next.Actions, func(action volleyball.Action) bool {
		return action.Type == volleyball.ActionServe && action.TeamSide != *rally.Winner && !action.IsFlagged()
	})
}
