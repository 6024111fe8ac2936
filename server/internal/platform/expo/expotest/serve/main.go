// Command serve runs the stand-in for Expo's push service on loopback, for the app's tests, and prints its address.
package main

import (
	"fmt"
	"io"
	"net/http/httptest"
	"os"

	"ttc/internal/platform/expo/expotest"
)

func main() {
	server := httptest.NewServer(expotest.New())
	defer server.Close()
	fmt.Println(server.URL)
	_, _ = io.Copy(io.Discard, os.Stdin) // until whoever started it is gone
}
