DROP TABLE ai_daily_usage;
