package database

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rallyline/server/internal/apperror"
)

// A policy makes a forbidden UPDATE, DELETE or FOR UPDATE match no row, without an error. UpdateRow,
// DeleteRow and LockRow turn that into ErrForbidden if the user can read the row, else ErrNotFound.

// UpdateRow sets columns of the Model that matches condition. With no columns, it only checks access.
func UpdateRow[Model any](tx *gorm.DB, columns map[string]any, condition string, values ...any) error {
	if len(columns) == 0 {
		_, err := LockRow[Model](tx, condition, values...)
		return err
	}
	result := tx.Model(new(Model)).Where(condition, values...).Updates(columns)
	return requireAffectedRow[Model](tx, result, condition, values)
}

// DeleteRow deletes the Model that matches condition.
func DeleteRow[Model any](tx *gorm.DB, condition string, values ...any) error {
	result := tx.Where(condition, values...).Delete(new(Model))
	return requireAffectedRow[Model](tx, result, condition, values)
}

// LockRow returns the Model that matches condition, locked against other writers until tx ends.
// Rows that refer to it can still be inserted.
func LockRow[Model any](tx *gorm.DB, condition string, values ...any) (Model, error) {
	var row Model
	result := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where(condition, values...).Limit(1).Find(&row)
	return row, requireAffectedRow[Model](tx, result, condition, values)
}

// FindRow returns the Model that matches condition.
func FindRow[Model any](tx *gorm.DB, condition string, values ...any) (Model, error) {
	var row Model
	err := tx.Where(condition, values...).Take(&row).Error
	return row, err
}

// InsertOnce inserts row unless its id exists, which makes a create with the client's id idempotent.
func InsertOnce(tx *gorm.DB, row any) (isInserted bool, err error) {
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(row)
	return result.RowsAffected > 0, result.Error
}

// SetIfPresent adds an optional field of a PATCH to the columns for UpdateRow.
func SetIfPresent[Value any](columns map[string]any, name string, value *Value) {
	if value != nil {
		columns[name] = *value
	}
}

func requireAffectedRow[Model any](tx, result *gorm.DB, condition string, values []any) error {
	if result.Error != nil || result.RowsAffected > 0 {
		return result.Error
	}
	var visibleCount int64
	if err := tx.Model(new(Model)).Where(condition, values...).Count(&visibleCount).Error; err != nil {
		return err
	}
	if visibleCount > 0 {
		return apperror.ErrForbidden
	}
	return apperror.ErrNotFound
}
