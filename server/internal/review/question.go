package review

import (
	"github.com/google/uuid"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// maxListedQuestionCount bounds the response. Each answer returns the head of the queue anew.
const maxListedQuestionCount = 100

// Question is an analysis.Question with what its card shows.
type Question struct {
	Kind analysis.QuestionKind `json:"kind"`
	correction.Span
	SetNo  *int              `json:"setNo"`
	Rally  *QuestionRally    `json:"rally"`
	Action *stats.ActionView `json:"action"`
}

// QuestionRally is the part of a stats.RallyView that a question shows.
type QuestionRally struct {
	ID         uuid.UUID            `json:"id"`
	Title      string               `json:"title"`
	Winner     *volleyball.TeamSide `json:"winner"`
	PointsHome int                  `json:"pointsHome"`
	PointsAway int                  `json:"pointsAway"`
}

// viewIndex finds the views of a match's rallies and actions by id.
type viewIndex struct {
	rallies map[uuid.UUID]*QuestionRally
	actions map[uuid.UUID]*stats.ActionView
}

func indexViews(match *stats.Match) viewIndex {
	views := viewIndex{rallies: map[uuid.UUID]*QuestionRally{}, actions: map[uuid.UUID]*stats.ActionView{}}
	for _, rally := range stats.DescribeRallies(match) {
		views.rallies[rally.ID] = &QuestionRally{
			ID: rally.ID, Title: rally.Title, Winner: rally.Winner, PointsHome: rally.PointsHome, PointsAway: rally.PointsAway,
		}
		for index, action := range rally.Actions {
			views.actions[action.ID] = &rally.Actions[index]
		}
	}
	return views
}

func (s *matchState) listQuestions(views viewIndex) []Question {
	questions := []Question{}
	for _, stored := range s.questions[:min(len(s.questions), maxListedQuestionCount)] {
		question := Question{Kind: stored.Kind, Span: stored.Span, SetNo: stored.SetNo}
		if stored.RallyID != nil {
			question.Rally = views.rallies[*stored.RallyID]
		}
		if stored.ActionID != nil {
			question.Action = views.actions[*stored.ActionID]
		}
		questions = append(questions, question)
	}
	return questions
}
