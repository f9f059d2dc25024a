"""Model-written notes for the demo journal."""

NOTES_BY_STARS = {
    1: [
        "Blown out by the time I had my suit on. Paddled for the exercise.",
        "Should have stayed in bed. Two closeouts and a mouthful of kelp.",
        "Snapped my leash on the first one and swam in.",
    ],
    2: [
        "Weak and crumbly, but it beat the office.",
        "Long waits and forty people on one peak.",
        "Bumpy. Worked on my pop-up and not much else.",
        "Looked better from the cliff. An otter got more waves than I did.",
        "Kept sitting too deep. Try the inside bowl next time.",
    ],
    3: [
        "A few fun ones between the lulls.",
        "Crowded, so I picked off the wide ones.",
        "Fog so thick that I only heard the sets coming.",
        "Soft shoulders, good for cutbacks. Coffee at the café after.",
        "Slow start, then a good twenty minutes as the tide moved.",
        "Arms were noodles after a week off. One keeper.",
        "Pelicans gliding down the line all session.",
    ],
    4: [
        "Glassy and lined up. Linked three turns on the best one.",
        "Dolphins in the lineup and plenty of waves to go round.",
        "Finally kept my eyes up through the bottom turn. Huge difference.",
        "Sat wide of the pack and the sets kept swinging to me.",
        "Moved the fins forward and the board came alive.",
        "Meant to get three and go in. Stayed until my feet went numb.",
        "Long walls and a friendly crowd. Burritos on the tailgate after.",
    ],
    5: [
        "Clean lines to the horizon and only five of us out. Best wave of the season.",
        "Got a proper barrel and came out. Still grinning.",
        "Sheet glass. Every set had my name on it.",
        "One of those days. Surfed until I couldn't lift my arms.",
        "The longest ride I've had here. Legs burning by the end.",
        "A whale surfaced just outside, then the set of the day came through.",
    ],
}
