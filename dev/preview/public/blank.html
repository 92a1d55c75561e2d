<!doctype html><title>Blank</title><link rel="icon" href="data:," />
