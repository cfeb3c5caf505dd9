package httpapi

import (
	"cmp"
	"context"

	"rallyline/server/internal/capture"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/match"
	"rallyline/server/internal/storage"
	"rallyline/server/internal/volleyball"
)

const defaultMatchPageSize = 30

func (s *Server) ListMatches(ctx context.Context, request api.ListMatchesRequestObject) (api.ListMatchesResponseObject, error) {
	params := request.Params
	page, err := s.Matches.List(ctx, match.Filter{
		TeamID:     getOrZero(params.TeamID),
		Season:     getOrZero(params.Season),
		Statuses:   convertEach(getOrZero(params.Status), func(status api.MatchStatus) match.Status { return match.Status(status) }),
		Search:     getOrZero(params.Search),
		IsUpcoming: params.Upcoming,
		Cursor:     getOrZero(params.Cursor),
		Limit:      cmp.Or(getOrZero(params.Limit), defaultMatchPageSize),
	})
	if err != nil {
		return nil, err
	}
	return api.ListMatches200JSONResponse{
		Items:      convertEach(page.Items, func(details match.Details) api.Match { return s.toAPIMatch(ctx, details) }),
		NextCursor: page.NextCursor,
		TotalCount: int(page.TotalCount),
	}, nil
}

func (s *Server) CreateMatch(ctx context.Context, request api.CreateMatchRequestObject) (api.CreateMatchResponseObject, error) {
	body := request.Body
	discipline := volleyball.Discipline(body.Discipline)
	details, err := s.Matches.Create(ctx, match.Match{
		ID:         getOrGenerateID(body.ID),
		TeamID:     body.TeamID,
		Opponent:   body.Opponent,
		Date:       body.Date,
		Discipline: discipline,
		Location:   getOrZero(body.Location),
		Format:     *cmp.Or(fromAPIMatchFormat(body.Format), new(volleyball.DefaultFormat(discipline))),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateMatch201JSONResponse(s.toAPIMatch(ctx, details)), nil
}

func (s *Server) GetMatch(ctx context.Context, request api.GetMatchRequestObject) (api.GetMatchResponseObject, error) {
	details, err := s.Matches.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetMatch200JSONResponse(s.toAPIMatch(ctx, details)), nil
}

func (s *Server) UpdateMatch(ctx context.Context, request api.UpdateMatchRequestObject) (api.UpdateMatchResponseObject, error) {
	body := request.Body
	details, err := s.Matches.Update(ctx, request.ID, match.Update{
		Opponent:   body.Opponent,
		Date:       body.Date,
		Discipline: (*volleyball.Discipline)(body.Discipline),
		Location:   body.Location,
		Format:     fromAPIMatchFormat(body.Format),
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateMatch200JSONResponse(s.toAPIMatch(ctx, details)), nil
}

func (s *Server) DeleteMatch(ctx context.Context, request api.DeleteMatchRequestObject) (api.DeleteMatchResponseObject, error) {
	return api.DeleteMatch204Response{}, s.Matches.Delete(ctx, request.ID)
}

func (s *Server) RestartAnalysis(ctx context.Context, request api.RestartAnalysisRequestObject) (api.RestartAnalysisResponseObject, error) {
	details, err := s.Matches.RestartAnalysis(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.RestartAnalysis202JSONResponse(s.toAPIMatch(ctx, details)), nil
}

func (s *Server) toAPIMatch(ctx context.Context, details match.Details) api.Match {
	result := api.Match{
		ID:            details.ID,
		TeamID:        details.TeamID,
		TeamName:      details.TeamName,
		Season:        details.Season,
		Opponent:      details.Opponent,
		Date:          details.Date.UTC(),
		Discipline:    api.Discipline(details.Discipline),
		Location:      details.Location,
		Format:        toAPIMatchFormat(details.Format),
		Status:        api.MatchStatus(details.Status),
		Stage:         (*api.MatchStage)(details.Stage),
		StageProgress: details.StageProgress,
		Progress:      details.GetProgress(),
		RemainingSec:  details.EstimateRemainingSeconds(s.Clock.Now()),
		FailureReason: details.FailureReason,
		IsRetryable:   details.IsRetryable,
		Notices:       toAPIMatchNotices(details.Match),
		VideoAssetID:  details.VideoAssetID,
		DurationSec:   (details.DurationMs + 500) / 1000,
		SetsHome:      details.SetsHome,
		SetsAway:      details.SetsAway,
		Sets:          convertEach(details.Sets, toAPIMatchSet),
		RallyCount:    details.RallyCount,
	}
	if details.VideoAssetID != nil {
		result.VideoURL = new(s.Matches.SignMediaURL(ctx, details, storage.GetVideoName(*details.VideoAssetID)))
	}
	if details.ThumbnailID != nil {
		result.ThumbnailURL = new(s.Matches.SignMediaURL(ctx, details, storage.GetThumbnailName(*details.ThumbnailID)))
	}
	if session := details.Session; session != nil {
		result.SessionID, result.ByteCount, result.ExpectedByteCount = &session.ID, session.ByteCount, session.ExpectedByteCount
		if details.Status == match.Live {
			result.Live = s.toAPILiveStream(ctx, details)
		}
	}
	return result
}

func (s *Server) toAPILiveStream(ctx context.Context, details match.Details) *api.LiveStream {
	session := *details.Session
	stream := &api.LiveStream{
		Rotation:      session.Rotation,
		DurationMs:    session.DurationMs,
		StartedAt:     session.CreatedAt.UTC(),
		IsInterrupted: s.Capture.IsStreamInterrupted(session),
	}
	// Players fail on a playlist with no segment.
	if session.DurationMs > 0 {
		stream.URL = new(s.Matches.SignMediaURL(ctx, details, capture.PlaylistName))
	}
	return stream
}

func toAPIMatchNotices(source match.Match) []api.MatchNotice {
	notices := convertEach(source.Notices, func(code string) api.MatchNotice { return api.MatchNotice(code) })
	if source.IsVideoTruncated {
		notices = append(notices, api.MatchNoticeVideoTruncated)
	}
	if source.HasMissingParts {
		notices = append(notices, api.MatchNoticeVideoPartsMissing)
	}
	return notices
}

func toAPIMatchSet(set volleyball.SetScore) api.MatchSet {
	return api.MatchSet{SetNo: set.SetNo, PointsHome: set.PointsHome, PointsAway: set.PointsAway, IsComplete: set.Winner != nil}
}

func toAPIMatchFormat(format volleyball.Format) api.MatchFormat {
	return api.MatchFormat{
		BestOf: format.BestOf, SetTarget: format.SetTarget, DecidingSetTarget: format.DecidingSetTarget, PointCap: format.PointCap,
	}
}

func fromAPIMatchFormat(format *api.MatchFormat) *volleyball.Format {
	if format == nil {
		return nil
	}
	return &volleyball.Format{
		BestOf: format.BestOf, SetTarget: format.SetTarget, DecidingSetTarget: format.DecidingSetTarget, PointCap: format.PointCap,
	}
}
