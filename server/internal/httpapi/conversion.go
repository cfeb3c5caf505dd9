package httpapi

import "github.com/google/uuid"

// convertEach converts every item. Its result is never nil, so an empty list encodes as [].
func convertEach[Source, Target any](items []Source, convert func(Source) Target) []Target {
	result := make([]Target, len(items))
	for index, item := range items {
		result[index] = convert(item)
	}
	return result
}

// getOrZero returns the value of an optional field, or the zero value when it is absent.
func getOrZero[Value any](optional *Value) (value Value) {
	if optional != nil {
		value = *optional
	}
	return value
}

// getOrGenerateID returns the id that the client chose for a new row, or else a random one.
func getOrGenerateID(clientID *uuid.UUID) uuid.UUID {
	if id := getOrZero(clientID); id != uuid.Nil {
		return id
	}
	return uuid.New()
}
