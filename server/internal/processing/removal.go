package processing

import (
	"context"
	"time"

	"gorm.io/gorm"

	"rallyline/server/internal/job"
)

const pausedRemovalDelay = time.Minute

// transactRemoval runs an operation that removes files, or postpones the attempt's job while a backup copies them.
func (p *Processor) transactRemoval(ctx context.Context, attempt Attempt, operation func(tx *gorm.DB) error) error {
	return p.DB.Transact(ctx, func(tx *gorm.DB) error {
		isAllowed, err := job.StartFileRemoval(tx)
		if err != nil {
			return err
		}
		if !isAllowed {
			return job.RequestAfter(tx, attempt.Kind, attempt.SubjectID, nil, pausedRemovalDelay)
		}
		return operation(tx)
	})
}
