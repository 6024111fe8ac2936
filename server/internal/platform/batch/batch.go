// Package batch lets requests that arrive together share one query. It is no cache: a batch starts
// after all its requests have arrived, so each answer is as fresh as a query of its own.
package batch

import (
	"context"
	"fmt"
	"sync"
	"time"
)

const (
	maxSize = 100
	// timeout bounds how long one stuck query holds up those behind it.
	timeout = 5 * time.Second
)

// Work answers each input, in order. After a failure it is called again for each input alone.
type Work[Key comparable, In, Out any] func(ctx context.Context, key Key, inputs []In) ([]Out, error)

// Batcher runs one batch at a time for each key. A request that finds none running starts at once.
type Batcher[Key comparable, In, Out any] struct {
	work    Work[Key, In, Out]
	lock    sync.Mutex
	waiting map[Key][]*batch[In, Out] // a key is present while its batches are being run
}

type batch[In, Out any] struct {
	inputs  []In
	outputs []Out
	err     error
	done    chan struct{}
}

// All is the key under which any two requests can share a batch.
type All struct{}

// New makes a Batcher.
func New[Key comparable, In, Out any](work Work[Key, In, Out]) *Batcher[Key, In, Out] {
	return &Batcher[Key, In, Out]{work: work, waiting: map[Key][]*batch[In, Out]{}}
}

// Do answers one request. Don't call it inside a transaction, since the batch needs a connection of its own.
func (b *Batcher[Key, In, Out]) Do(ctx context.Context, key Key, input In) (none Out, err error) {
	joined, place := b.join(key, input)
	select {
	case <-joined.done:
	case <-ctx.Done():
		return none, ctx.Err()
	}
	outputs, err := joined.outputs, joined.err
	if err != nil {
		// One request's fault must not become its neighbours'.
		place = 0
		if outputs, err = b.work(ctx, key, []In{input}); err != nil {
			return none, err
		}
	}
	return outputs[place], nil
}

func (b *Batcher[Key, In, Out]) join(key Key, input In) (joined *batch[In, Out], place int) {
	b.lock.Lock()
	defer b.lock.Unlock()
	queue, isRunning := b.waiting[key]
	if len(queue) == 0 || len(queue[len(queue)-1].inputs) == maxSize {
		queue = append(queue, &batch[In, Out]{done: make(chan struct{})})
		b.waiting[key] = queue
	}
	joined = queue[len(queue)-1]
	joined.inputs = append(joined.inputs, input)
	if !isRunning {
		go b.drain(key)
	}
	return joined, len(joined.inputs) - 1
}

func (b *Batcher[Key, In, Out]) drain(key Key) {
	for next := b.take(key); next != nil; next = b.take(key) {
		b.run(key, next)
	}
}

func (b *Batcher[Key, In, Out]) take(key Key) *batch[In, Out] {
	b.lock.Lock()
	defer b.lock.Unlock()
	queue := b.waiting[key]
	if len(queue) == 0 {
		delete(b.waiting, key)
		return nil
	}
	b.waiting[key] = queue[1:]
	return queue[0]
}

func (b *Batcher[Key, In, Out]) run(key Key, next *batch[In, Out]) {
	ctx, cancel := context.WithTimeout(context.Background(), timeout)
	defer cancel()
	defer close(next.done)
	defer func() {
		// Here a panic would end the process. It happens again in the request that causes it.
		if cause := recover(); cause != nil {
			next.err = fmt.Errorf("panic: %v", cause)
		}
	}()
	next.outputs, next.err = b.work(ctx, key, next.inputs)
}
