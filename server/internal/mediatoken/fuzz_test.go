package mediatoken_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/mediatoken"
)

func FuzzVerify(f *testing.F) {
	origin, userID, subjectID := time.Unix(0, 0), uuid.UUID{1}, uuid.UUID{2}
	signer := mediatoken.Signer{Clock: clockwork.NewFakeClockAt(origin), Secret: []byte("secret")}
	token := signer.Sign(database.WithUserID(f.Context(), userID), subjectID, origin)
	for _, seed := range []string{token, "B" + token[1:], token[:54], ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, token string) {
		ctx, actualSubjectID, err := signer.Verify(t.Context(), token)
		if err != nil {
			require.ErrorIs(t, err, apperror.ErrForbidden)
			return
		}
		require.Equal(t, []uuid.UUID{userID, subjectID}, []uuid.UUID{database.GetUserID(ctx), actualSubjectID})
	})
}
