package job

import "gorm.io/gorm"

const removalLockKey = "hashtextextended('file-removal', 0)"

// PauseFileRemoval waits for the removals in progress, and keeps others from starting until tx ends.
func PauseFileRemoval(tx *gorm.DB) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(" + removalLockKey + ")").Error
}

// StartFileRemoval reports whether tx may remove files, which it may not while removal is paused.
func StartFileRemoval(tx *gorm.DB) (isAllowed bool, err error) {
	err = tx.Raw("SELECT pg_try_advisory_xact_lock_shared(" + removalLockKey + ")").Scan(&isAllowed).Error
	return isAllowed, err
}
