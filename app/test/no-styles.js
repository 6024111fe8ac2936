// Class names become styles only in a real build.
