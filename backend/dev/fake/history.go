// Package fake holds the stand-ins that the dev entry point and the tests use in place of S3, SMTP,
// Redis and a push provider.
package fake

import "sync"

// maxHistoryLength bounds the memory of a dev server that runs for a long time.
const maxHistoryLength = 1000

// history is a concurrency-safe list of the most recent items.
type history[Item any] struct {
	mutex sync.Mutex
	items []Item
}

func (h *history[Item]) add(item Item) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.items = append(h.items, item)
	if len(h.items) > maxHistoryLength {
		h.items = h.items[1:]
	}
}

// list returns a copy, oldest first. It is never nil, so that it encodes as a JSON array.
func (h *history[Item]) list() []Item {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return append([]Item{}, h.items...)
}
