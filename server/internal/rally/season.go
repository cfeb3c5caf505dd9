package rally

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ExcludeFromSeason keeps a match out of season figures until its result is next replaced.
func ExcludeFromSeason(tx *gorm.DB, matchID uuid.UUID) error {
	return tx.Where("match_id = ?", matchID).Delete(&totalsRow{}).Error
}
