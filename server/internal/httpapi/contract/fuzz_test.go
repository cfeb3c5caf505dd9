package contract_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/httpapi/contract"
)

func FuzzParseBody(f *testing.F) {
	operations, err := contract.LoadOperations()
	require.NoError(f, err)
	for _, body := range []string{`{"name":" Riley ","jersey":7,"position":"OH"}`, `{"players":[{"jersey":-1},null]}`, `{"format":{}}`, `[`} {
		f.Add([]byte(body))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		for _, operation := range operations {
			if operation.BodySchema == nil {
				continue
			}
			if _, err := operation.ParseBody(body); err != nil {
				require.ErrorIs(t, err, apperror.ErrInvalidRequest)
			}
		}
	})
}

func FuzzRequestTarget(f *testing.F) {
	operations, err := contract.LoadOperations()
	require.NoError(f, err)
	for _, target := range []string{"/matches?status=ready,live&limit=0", "/matches/1/score?afterSeq=%", "/media/token/live.m3u8"} {
		f.Add(target)
	}
	f.Fuzz(func(t *testing.T, target string) {
		operation := operations.Find(http.MethodGet, target)
		if operation == nil {
			return
		}
		path, query, _ := strings.Cut(target, "?")
		if err := operation.ValidateParameters(t.Context(), &http.Request{URL: &url.URL{Path: path, RawQuery: query}}); err != nil {
			require.ErrorIs(t, err, apperror.ErrInvalidRequest)
		}
	})
}
