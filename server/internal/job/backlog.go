package job

import "gorm.io/gorm"

// Backlog describes the jobs of one kind that are due and have not started.
type Backlog struct {
	Kind     Kind
	JobCount int
	// WaitSeconds is how long the oldest one has been due.
	WaitSeconds float64
}

// MeasureBacklogs returns the backlog of each kind that has one.
func MeasureBacklogs(tx *gorm.DB) (map[Kind]Backlog, error) {
	var rows []Backlog
	err := tx.Table("jobs").Select("kind, count(*) AS job_count, extract(epoch FROM now() - min(run_at)) AS wait_seconds").
		Where("heartbeat_at IS NULL AND run_at <= now()").Group("kind").Find(&rows).Error
	backlogs := map[Kind]Backlog{}
	for _, row := range rows {
		backlogs[row.Kind] = row
	}
	return backlogs, err
}
