// Metro compiles the style sheet. Under Jest, classes have no styles.
