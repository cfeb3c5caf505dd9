package httpapi

import (
	"bytes"
	"context"
	"time"

	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/export"
)

func (s *Server) GetMatchSummary(ctx context.Context, request api.GetMatchSummaryRequestObject) (api.GetMatchSummaryResponseObject, error) {
	match, err := s.Analytics.GetMatch(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetMatchSummary200JSONResponse(stats.ComputeSummary(match)), nil
}

func (s *Server) GetScoreSheet(ctx context.Context, request api.GetScoreSheetRequestObject) (api.GetScoreSheetResponseObject, error) {
	match, err := s.Analytics.GetMatch(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetScoreSheet200JSONResponse(stats.ComputeScoreSheet(match, getOrZero(request.Params.SetNo))), nil
}

func (s *Server) ExportScoreSheet(ctx context.Context, request api.ExportScoreSheetRequestObject) (api.ExportScoreSheetResponseObject, error) {
	match, err := s.Analytics.GetMatch(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	match.Date = match.Date.In(time.FixedZone("", 60*getOrZero(request.Params.UtcOffsetMinutes)))
	file, setNo := new(bytes.Buffer), getOrZero(request.Params.SetNo)
	if request.Params.Format == api.ExportScoreSheetParamsFormatCsv {
		err = export.WriteCSV(file, match, setNo)
		return api.ExportScoreSheet200TextCsvResponse{Body: file}, err
	}
	err = export.WritePDF(file, match, setNo)
	return api.ExportScoreSheet200ApplicationPdfResponse{Body: file}, err
}
