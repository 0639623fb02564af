// Made-up rows, in the shapes that these tools save.
export const FILES = {
    'european-excel': [
        '\uFEFFsep=;',
        'Vårsesongen;;;;',
        ';;;;',
        'Dato;Utøver;Varighet (timer);RPE;Type',
        '16.03.2026;Ase Bjornstad;1,25;4;Styrke',
        '16.03.2026;Åse Bjørnstad;1,25;4;Styrke',
        ';;;;',
        '21.03.2026;Åse Bjørnstad;1,5;8,0;Kamp',
        '22.03.2026;Åse Bjørnstad;0,5;12;Løp',
        'Sum;;4,5;28;',
    ].join('\r\n'),
    'google-form': [
        'Timestamp,What is your name?,How well did you sleep last night?,How much energy do you have?,How sore are you? (5 = not at all),What is your mood like?,How many hours did you sleep?,Anything else for your coach?',
        '3/16/2026 6:41:09,Maya Okafor,5 - Great,4 - Good,4 - Slight,4 - Good,8.25,',
        '3/16/2026 7:02:55," BERG, tom",1 - Awful,2 - Low,3 - Some,3 - Okay,5:30,"Exam week,',
        'so ""short"" nights"',
        '3/17/2026 6:39:30,Maya Okafor,2 - Poor,2 - Low,2 - Sore,2 - Low,7,',
        '3/17/2026 6:44:12,Maya Okafor,4 - Good,3 - Okay,2 - Sore,3 - Okay,7,wrong buttons',
        '3/17/2026 7:15:48,Tom Berg,4 - Good,4 - Good,4 - Slight,,9,',
    ].join('\n'),
    'microsoft-form': [
        'ID,Start time,Completion time,Email,Name,Last modified time,First name,Last name,Sleep quality,Fatigue,Muscle soreness,Mood,Session length (minutes),How hard was the session?',
        '1,3/16/26 23:58:10,3/16/26 23:59:02,anonymous,,,Maya,Okafor,Great,Low,None,Great,80,7',
        '2,3/17/26 7:10:41,3/17/26 7:11:30,anonymous,,,Tom,Berg,Very poor,Very high,Severe,Okay,,',
    ].join('\n'),
    'pmsys-srpe': [
        'end_date_time,activity_names,perceived_exertion,duration_min',
        "2026-03-16T17:45:12.004Z,\"['team', 'soccer']\",6,85",
    ].join('\n'),
    'pmsys-wellness': [
        'effective_time_frame,fatigue,mood,readiness,sleep_duration_h,sleep_quality,soreness,soreness_area,stress',
        '2026-03-16T23:20:41.507Z,2,4,9,6,3,2,"[12921003, 8157]",4',
    ].join('\n'),
    trainingpeaks: [
        '"Title","WorkoutType","PlannedDuration","WorkoutDay","CoachComments","Energy","AthleteComments","TimeTotalInHours","HRZone1Minutes","PWRZone1Minutes","Rpe","Feeling"',
        '"Hill repeats","Bike","1.5","2026-03-16","Stay seated","912.4","Windy","1.2489","21","18","7","5"',
        '"Recovery swim","Swim","0.5","2026-03-17","","","","","","","",""',
    ].join('\n'),
};
