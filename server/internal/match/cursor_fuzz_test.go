package match

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseCursor(f *testing.F) {
	f.Add("2027-01-08T18:00:00.5Z_0b0e4b52-7a0c-4c53-9d0e-3f1f6f1c2a11")
	f.Add("_")
	f.Fuzz(func(t *testing.T, cursor string) {
		date, id, err := parseCursor(cursor)
		if err != nil {
			require.ErrorIs(t, err, errInvalidCursor)
			return
		}
		if year := date.UTC().Year(); year < 0 || year > 9999 {
			t.Skip("RFC 3339 cannot express the year")
		}
		actualDate, actualID, err := parseCursor(formatCursor(Match{Date: date, ID: id}))
		require.NoError(t, err)
		require.True(t, date.Equal(actualDate) && id == actualID)
	})
}
